import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import type { Tone } from '../../../shared/design/colors';
import { spacing } from '../../../shared/design/tokens';
import type { Contact } from '../../content/core';
import { useContactTexts } from '../hooks/useContactTexts';

const GROUP_STYLES: Record<Contact['group'], { icon: IconName; tone: Tone }> = {
  police: { icon: 'police-badge-outline', tone: 'primary' },
  rescue: { icon: 'lifebuoy', tone: 'danger' },
  harbourMaster: { icon: 'sail-boat', tone: 'primary' },
  authority: { icon: 'bank-outline', tone: 'neutral' },
  shipOperator: { icon: 'ferry', tone: 'ship' },
};

interface ContactRowProps {
  contact: Contact;
  onPress: () => void;
}

export function ContactRow({ contact, onPress }: ContactRowProps) {
  const { label, description } = useContactTexts(contact);
  return (
    <ListRow
      {...GROUP_STYLES[contact.group]}
      title={label}
      description={description}
      onPress={onPress}
      trailing={
        <View style={styles.icons}>
          {contact.phone !== null && <Icon name="phone" size={20} color="primary" />}
          {contact.url !== null && <Icon name="web" size={20} color="primary" />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  icons: { gap: spacing.sm },
});
