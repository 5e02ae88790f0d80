import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { sizes, spacing } from '../../../shared/design/tokens';
import { useShowOnMap } from '../../../shared/navigation/useAppNavigation';
import { usePort } from '../hooks/usePort';
import { PortDetail } from './PortDetail';

interface PortPaneProps {
  portId: string;
}

/** The scrolling detail above its sticky action: a screen's body, or the pane beside the list. */
export function PortPane({ portId }: PortPaneProps) {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  const port = usePort(portId);
  return (
    <>
      <ScrollContent key={portId}>
        <PortDetail portId={portId} />
      </ScrollContent>
      {port && (
        <View style={styles.footer}>
          <Button
            label={t('common.showOnMap')}
            icon="map-marker"
            onPress={() => showOnMap({ kind: 'port', id: portId })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    width: '100%',
    maxWidth: sizes.readableWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
