import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../../shared/components/ActionDialog';
import { AppText } from '../../../shared/components/AppText';
import type { Button } from '../../../shared/components/Button';
import type { Contact } from '../../content/core';
import { useContactTexts } from '../hooks/useContactTexts';

interface ContactDialogProps {
  contact: Contact;
  onDial: (phoneNumber: string) => void;
  onOpenWebPage: (url: string) => void;
  onDismiss: () => void;
}

export function ContactDialog({ contact, onDial, onOpenWebPage, onDismiss }: ContactDialogProps) {
  const { t } = useTranslation();
  const { label, note, phoneText } = useContactTexts(contact);
  const { phone, url, address, sourceYear } = contact;

  const actions: ComponentProps<typeof Button>[] = [];
  if (phone !== null) {
    actions.push({
      label: t('contacts.call', { name: phoneText }),
      icon: 'phone',
      onPress: () => onDial(phone),
    });
  }
  if (url !== null) {
    actions.push({
      label: t('contacts.openWebsite'),
      icon: 'web',
      variant: phone === null ? 'filled' : 'tinted',
      onPress: () => onOpenWebPage(url),
    });
  }
  actions.push({ label: t('common.close'), variant: 'text', onPress: onDismiss });

  return (
    <ActionDialog title={label} message={note} actions={actions} onDismiss={onDismiss}>
      {address !== undefined && <AppText selectable>{address}</AppText>}
      {phone === null && <AppText color="textSecondary">{phoneText}</AppText>}
      {sourceYear !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {t('contacts.sourceYear', { year: sourceYear })}
        </AppText>
      )}
    </ActionDialog>
  );
}
