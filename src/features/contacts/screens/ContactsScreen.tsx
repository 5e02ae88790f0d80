import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ChipRow } from '../../../shared/components/ChipRow';
import { EmptyState } from '../../../shared/components/EmptyState';
import { FilterChip } from '../../../shared/components/FilterChip';
import { ListGroup } from '../../../shared/components/ListGroup';
import { Screen } from '../../../shared/components/Screen';
import { contentStyles } from '../../../shared/components/ScrollContent';
import { useContentStore } from '../../content';
import { CONTACT_GROUPS, type Contact } from '../../content/core';
import { ContactDialog } from '../components/ContactDialog';
import { ContactRow } from '../components/ContactRow';
import { EmergencyButton } from '../components/EmergencyButton';
import { LinkFailureDialog } from '../components/LinkFailureDialog';
import { useLinkOpener } from '../hooks/useLinkOpener';

export function ContactsScreen() {
  const { t } = useTranslation();
  const contacts = useContentStore((state) => state.bundle.contacts);
  const [selectedGroup, setSelectedGroup] = useState<Contact['group'] | null>(null);
  const [selectedContact, setSelectedContact] = useState<Contact | null>(null);
  const { dialNumber, openWebPage, failure, clearFailure } = useLinkOpener();

  const groups = CONTACT_GROUPS.map((group) => ({
    key: group,
    members: contacts.filter((contact) => contact.group === group),
  })).filter(({ members }) => members.length > 0);

  return (
    <Screen title={t('contacts.title')} headerAction={<EmergencyButton />}>
      <FlatList
        data={groups.filter(({ key }) => selectedGroup === null || key === selectedGroup)}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        contentContainerStyle={contentStyles.container}
        ListHeaderComponent={
          <ChipRow>
            {groups.map(({ key }) => (
              <FilterChip
                key={key}
                label={t(`contacts.groups.${key}.chip`)}
                isSelected={key === selectedGroup}
                onPress={() => setSelectedGroup(key === selectedGroup ? null : key)}
              />
            ))}
          </ChipRow>
        }
        ListEmptyComponent={
          <EmptyState
            icon="phone-off-outline"
            title={t('contacts.empty.title')}
            message={t('contacts.empty.message')}
          />
        }
        renderItem={({ item: { key, members } }) => (
          <ListGroup title={t(`contacts.groups.${key}.title`)}>
            {members.map((contact) => (
              <ContactRow
                key={contact.id}
                contact={contact}
                onPress={() => setSelectedContact(contact)}
              />
            ))}
          </ListGroup>
        )}
      />
      {selectedContact && (
        <ContactDialog
          contact={selectedContact}
          onDial={(phoneNumber) => {
            setSelectedContact(null);
            void dialNumber(phoneNumber);
          }}
          onOpenWebPage={(url) => {
            setSelectedContact(null);
            void openWebPage(url);
          }}
          onDismiss={() => setSelectedContact(null)}
        />
      )}
      <LinkFailureDialog failure={failure} onDismiss={clearFailure} />
    </Screen>
  );
}
