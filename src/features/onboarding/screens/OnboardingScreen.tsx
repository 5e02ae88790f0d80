import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { useBackHandler } from '../../../shared/navigation/useBackHandler';
import { usePositionStoreApi } from '../../position';
import { useUpdateSettings } from '../../settings';
import { OnboardingPage } from '../components/OnboardingPage';

const LOCATION_REASONS = [
  { id: 'speed', icon: 'speedometer', tone: 'warning' },
  { id: 'anchor', icon: 'anchor', tone: 'primary' },
  { id: 'privacy', icon: 'shield-lock-outline', tone: 'safe' },
] as const;

const DISCLAIMER_ITEMS = [
  { id: 'skipper', icon: 'binoculars' },
  { id: 'chart', icon: 'map-outline' },
  { id: 'phone', icon: 'cellphone-sound' },
] as const;

/** The first launch: the location explainer, then the disclaimer. */
export function OnboardingScreen() {
  const { t } = useTranslation();
  const positionStore = usePositionStoreApi();
  const updateSettings = useUpdateSettings();
  const [step, setStep] = useState<'location' | 'disclaimer'>('location');
  useBackHandler(
    step === 'disclaimer',
    useCallback(() => setStep('location'), []),
  );

  async function requestLocation() {
    const { access, enableLocation } = positionStore.getState();
    // A blocked permission is left to the map's chip: the first launch does not leave the app.
    if (access !== 'blocked' && access !== 'servicesOff') await enableLocation();
    setStep('disclaimer');
  }

  if (step === 'location') {
    return (
      <OnboardingPage
        key={step}
        title="Seelotse"
        subtitle={t('onboarding.tagline')}
        actions={
          <>
            <Button label={t('onboarding.location.continue')} onPress={requestLocation} />
            <Button
              variant="text"
              label={t('onboarding.location.skip')}
              onPress={() => setStep('disclaimer')}
            />
          </>
        }
      >
        <ListGroup title={t('onboarding.location.title')}>
          {LOCATION_REASONS.map(({ id, icon, tone }) => (
            <ListRow
              key={id}
              icon={icon}
              tone={tone}
              title={t(`onboarding.location.${id}.title`)}
              description={t(`onboarding.location.${id}.description`)}
            />
          ))}
        </ListGroup>
      </OnboardingPage>
    );
  }

  return (
    <OnboardingPage
      key={step}
      title={t('onboarding.disclaimer.title')}
      subtitle={t('onboarding.disclaimer.summary')}
      actions={
        <Button
          label={t('onboarding.disclaimer.accept')}
          onPress={() => void updateSettings({ hasAcceptedDisclaimer: true })}
        />
      }
    >
      <ListGroup>
        {DISCLAIMER_ITEMS.map(({ id, icon }) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`onboarding.disclaimer.${id}.title`)}
            description={t(`onboarding.disclaimer.${id}.description`)}
          />
        ))}
      </ListGroup>
    </OnboardingPage>
  );
}
