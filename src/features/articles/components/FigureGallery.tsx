import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { createStyleHook, useTheme } from '../../../shared/design/theme';
import { radii, shadows, spacing } from '../../../shared/design/tokens';
import { DRAWINGS } from '../drawings/drawings';

const MIN_COLUMN_WIDTH = 140;
const MAX_COLUMN_COUNT = 3;
const MAX_SINGLE_FIGURE_WIDTH = 440;
/** Holds until the gallery has been measured, and is right for phones. */
const DEFAULT_GALLERY_WIDTH = 340;

export interface Figure {
  imageKey: string;
  caption: string;
  /** Says in words what the drawing shows. */
  detail?: string;
}

interface FigureGalleryProps {
  figures: readonly Figure[];
}

/** Captioned drawings in a grid. A figure whose key has no drawing is left out. */
export function FigureGallery({ figures }: FigureGalleryProps) {
  const styles = useStyles();
  const { isNight } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [galleryWidth, setGalleryWidth] = useState(DEFAULT_GALLERY_WIDTH);

  const drawnFigures = figures.filter(({ imageKey }) => DRAWINGS.has(imageKey));
  if (drawnFigures.length === 0) return null;

  const fittingCount = Math.floor(galleryWidth / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount =
    drawnFigures.length === 1 ? 1 : Math.max(1, Math.min(fittingCount, MAX_COLUMN_COUNT));
  return (
    <View style={styles.grid} onLayout={(event) => setGalleryWidth(event.nativeEvent.layout.width)}>
      {drawnFigures.map(({ imageKey, caption, detail }, figureIndex) => (
        // Rounded down, since widths that add up to a fraction over 100 % wrap a column early.
        <View
          key={figureIndex}
          style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <View
            accessible
            role="img"
            aria-label={detail === undefined ? caption : `${caption}. ${detail}`}
            style={styles.card}
          >
            <View style={[styles.drawing, isNight && styles.dimmedDrawing]}>
              {DRAWINGS.get(imageKey)}
            </View>
            <View style={styles.texts}>
              <AppText variant="label">{caption}</AppText>
              {detail !== undefined && (
                <AppText variant="detail" color="textSecondary">
                  {detail}
                </AppText>
              )}
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { maxWidth: MAX_SINGLE_FIGURE_WIDTH, padding: spacing.xs },
  card: {
    flexGrow: 1,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  drawing: { overflow: 'hidden', borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
  dimmedDrawing: { opacity: 0.8 },
  texts: { gap: 2, padding: 10 },
}));
