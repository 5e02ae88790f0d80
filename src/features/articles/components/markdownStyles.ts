import { createStyleHook } from '../../../shared/design/theme';
import { fontFamilies, radii, spacing, typography } from '../../../shared/design/tokens';

/**
 * Merged into react-native-markdown-display's defaults, by node type. `fontWeight` and `fontStyle`
 * are reset because each weight and the italic are font families of their own.
 */
export const useMarkdownStyles = createStyleHook((colors) => {
  const code = { color: colors.text, borderColor: colors.border, backgroundColor: colors.surface };
  return {
    body: { ...typography.body, gap: spacing.md, color: colors.text },
    heading1: typography.title,
    heading2: typography.heading,
    heading3: typography.bodyStrong,
    heading4: typography.bodyStrong,
    heading5: typography.label,
    heading6: typography.label,
    paragraph: { marginTop: 0, marginBottom: 0 },
    strong: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
    em: { fontFamily: fontFamilies.italic, fontStyle: 'normal' },
    link: { color: colors.primary },
    blockquote: {
      marginLeft: 0,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderLeftWidth: 0,
      borderRadius: radii.md,
      backgroundColor: colors.primaryTint,
    },
    bullet_list: { gap: spacing.sm },
    ordered_list: { gap: spacing.sm },
    table: { borderWidth: 0, borderRadius: radii.md, backgroundColor: colors.surface },
    thead: { ...typography.label, color: colors.textSecondary },
    tbody: typography.detail,
    hr: { backgroundColor: colors.border },
    code_inline: code,
    code_block: code,
    fence: code,
  };
});
