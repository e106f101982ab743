import type { PhoneOptions } from '../browser/openPhone';

export type Variant = Required<
  Pick<PhoneOptions, 'appearance' | 'language' | 'textScale' | 'viewport'>
> & {
  /** Such as `390-dark-en`; also the name of the output directory. */
  name: string;
};

const REGULAR_VIEWPORT = { height: 844, width: 390 };
const SMALL_VIEWPORT = { height: 640, width: 360 };

const STANDARD_VARIANTS = [REGULAR_VIEWPORT, SMALL_VIEWPORT].flatMap((viewport) =>
  (['dark', 'light'] as const).flatMap((appearance) =>
    (['en', 'es'] as const).map((language) => ({
      appearance,
      language,
      name: `${viewport.width}-${appearance}-${language}`,
      textScale: 1,
      viewport,
    })),
  ),
);

export const VARIANTS: Variant[] = [
  ...STANDARD_VARIANTS,
  // The tightest layout: the smaller screen, the longer language and 1.5× text.
  {
    appearance: 'dark',
    language: 'es',
    name: 'large-text',
    textScale: 1.5,
    viewport: SMALL_VIEWPORT,
  },
];
