import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { ContactActionList } from '../../contacts';
import { useContentStore } from '../../content';

interface PortContactsProps {
  contactIds: readonly string[];
}

export function PortContacts({ contactIds }: PortContactsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const allContacts = useContentStore((state) => state.bundle.contacts);
  const contacts = contactIds.flatMap((id) => allContacts.filter((contact) => contact.id === id));

  if (contacts.length === 0) {
    return (
      <Notice
        message={t('ports.noContact')}
        action={{ label: t('ports.allContacts'), onPress: () => navigation.navigate('Contacts') }}
      />
    );
  }
  const hasOwnContact = contacts.some((contact) => contact.group === 'harbourMaster');
  return (
    <ContactActionList
      title={t(hasOwnContact ? 'ports.contact' : 'ports.authorityContact')}
      contacts={contacts}
    />
  );
}
