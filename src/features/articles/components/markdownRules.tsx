import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';
import { AppText } from '../../../shared/components/AppText';
import { createStyleHook } from '../../../shared/design/theme';
import { radii, spacing } from '../../../shared/design/tokens';
import { FigureGallery, type Figure } from './FigureGallery';

function toFigure({ attributes }: ASTNode): Figure {
  return { imageKey: attributes.src, caption: attributes.alt, detail: attributes.title };
}

function isLineBreak(node: ASTNode): boolean {
  return node.type === 'textgroup' && node.children.every(({ type }) => type === 'softbreak');
}

const renderHeading: RenderFunction = (node, children) => (
  <Heading key={node.key}>{children}</Heading>
);

const renderCell: RenderFunction = (node, children) => (
  <TableCell key={node.key} isFirst={node.index === 0}>
    {children}
  </TableCell>
);

/** Replaces the library's `image` rule, which would load any address, and some of its layout. */
export const MARKDOWN_RULES: RenderRules = {
  image: (node) => <FigureGallery key={node.key} figures={[toFigure(node)]} />,

  // A paragraph of nothing but images is one gallery.
  paragraph(node, children) {
    const isGallery = node.children.every((child) => child.type === 'image' || isLineBreak(child));
    if (!isGallery) return <View key={node.key}>{children}</View>;
    const images = node.children.filter((child) => child.type === 'image');
    return <FigureGallery key={node.key} figures={images.map(toFigure)} />;
  },

  textgroup: (node, children) => <AppText key={node.key}>{children}</AppText>,
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  th: renderCell,
  td: renderCell,

  tr: (node, children, [parent]) => (
    <TableRow key={node.key} isHeader={parent?.type === 'thead'}>
      {children}
    </TableRow>
  ),

  list_item(node, children, [list]) {
    const firstNumber = Number(list?.attributes.start ?? 1);
    return (
      <ListItem
        key={node.key}
        number={list?.type === 'ordered_list' ? firstNumber + node.index : null}
      >
        {children}
      </ListItem>
    );
  },
};

function Heading({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View accessible role="heading" style={styles.heading}>
      {children}
    </View>
  );
}

function TableRow({ isHeader, children }: { isHeader: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.row, !isHeader && styles.dividedRow]}>
      {children}
    </View>
  );
}

function TableCell({ isFirst, children }: { isFirst: boolean; children: ReactNode }) {
  const styles = useStyles();
  return <View style={isFirst ? styles.content : styles.valueCell}>{children}</View>;
}

function ListItem({ number, children }: { number: number | null; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.listItem}>
      {number === null ? (
        <AppText color="primary" aria-hidden>
          •
        </AppText>
      ) : (
        <View style={styles.number}>
          <AppText variant="label" color="primary" isTabular>
            {number}
          </AppText>
        </View>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  heading: { marginTop: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
  valueCell: { maxWidth: '55%' },
  listItem: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryTint,
  },
  content: { flex: 1 },
}));
