import { TYPE_SCALE, type ColorRole, type FontFace, type TextVariant } from '@stuti/tokens';
import { clsx } from 'clsx';
import { createContext, isValidElement, use, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useScriptFont } from '@/theme/useScriptFont';

interface TextAppearance {
  variant?: TextVariant;
  color?: ColorRole;
  /** Overrides the face of `variant`. */
  face?: FontFace;
}

export type TextProps = NativeTextProps & TextAppearance;

/** Nested spans take the appearance and the script of the whole paragraph. */
const ParagraphContext = createContext<TextAppearance & { content?: string }>({});

function getTextContent(node: ReactNode): string {
  if (typeof node === 'string') return node;
  if (Array.isArray(node)) return node.map(getTextContent).join('');
  return isValidElement<{ children?: ReactNode }>(node) ? getTextContent(node.props.children) : '';
}

export function Text(props: TextProps): ReactElement {
  const paragraph = use(ParagraphContext);
  const inheritedFace = props.variant ? undefined : paragraph.face;
  const {
    variant = paragraph.variant ?? 'body',
    color = paragraph.color ?? 'ink',
    face = inheritedFace ?? TYPE_SCALE[variant].face,
    className,
    style,
    ...textProps
  } = props;
  const content = paragraph.content || getTextContent(props.children);
  const { script, fontFamily } = useScriptFont(content, face);
  const isLatin = script === 'latin';

  return (
    <ParagraphContext value={{ variant, color, face, content }}>
      <NativeText
        maxFontSizeMultiplier={TYPE_SCALE[variant].maxScale}
        {...textProps}
        className={clsx(
          isLatin ? `text-${variant}` : `text-${variant}-indic`,
          `text-${color}`,
          // Letter spacing would break Indic conjuncts apart.
          isLatin && variant === 'eyebrow' && 'uppercase tracking-[1px]',
          className,
        )}
        style={[{ fontFamily }, style]}
      />
    </ParagraphContext>
  );
}
