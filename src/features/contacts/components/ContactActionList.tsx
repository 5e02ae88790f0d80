import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { spacing } from '../../../shared/design/tokens';
import type { Contact } from '../../content/core';
import { useContactTexts } from '../hooks/useContactTexts';
import { useLinkOpener } from '../hooks/useLinkOpener';
import { LinkFailureDialog } from './LinkFailureDialog';

interface ContactActionListProps {
  title: string;
  contacts: readonly Contact[];
}

/** A few contacts, each with its own buttons to call and to open the web page. */
export function ContactActionList({ title, contacts }: ContactActionListProps) {
  return (
    <ListGroup title={title}>
      {contacts.map((contact) => (
        <ContactActionRow key={contact.id} contact={contact} />
      ))}
    </ListGroup>
  );
}

function ContactActionRow({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const { label, description } = useContactTexts(contact);
  const { dialNumber, openWebPage, failure, clearFailure } = useLinkOpener();
  const { phone, url } = contact;
  return (
    <>
      <ListRow
        title={label}
        description={description}
        trailing={
          <View style={styles.buttons}>
            {phone !== null && (
              <IconButton
                icon="phone"
                variant="tinted"
                tone="primary"
                label={t('contacts.call', { name: label })}
                onPress={() => void dialNumber(phone)}
              />
            )}
            {url !== null && (
              <IconButton
                icon="web"
                variant="tinted"
                tone="primary"
                label={t('contacts.openWebsiteOf', { name: label })}
                onPress={() => void openWebPage(url)}
              />
            )}
          </View>
        }
      />
      <LinkFailureDialog failure={failure} onDismiss={clearFailure} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
