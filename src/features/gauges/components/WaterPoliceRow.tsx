import { useTranslation } from 'react-i18next';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { LinkFailureDialog, useLinkOpener } from '../../contacts';

const WATER_POLICE_URL = 'https://www.wasserschutzpolizei.ch';

/** Opens the website on which the City of Zurich's water police publish the lake's temperature. */
export function WaterPoliceRow() {
  const { t } = useTranslation();
  const { openWebPage, failure, clearFailure } = useLinkOpener();
  return (
    <>
      <ListRow
        title={t('gauges.waterPolice.title')}
        description={t('gauges.waterPolice.description')}
        trailing={<Icon name="open-in-new" size={20} color="primary" />}
        onPress={() => void openWebPage(WATER_POLICE_URL)}
      />
      <LinkFailureDialog failure={failure} onDismiss={clearFailure} />
    </>
  );
}
