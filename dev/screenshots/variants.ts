import type { PhoneOptions } from '../browser/openPhone';

export type Variant = Required<
  Pick<PhoneOptions, 'appearance' | 'language' | 'fontScale' | 'viewport'>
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
      fontScale: 1,
      language,
      name: `${viewport.width}-${appearance}-${language}`,
      viewport,
    })),
  ),
);

export const VARIANTS: Variant[] = [
  ...STANDARD_VARIANTS,
  // The tightest layout: the smaller screen, the longer language and 1.5× text.
  {
    appearance: 'dark',
    fontScale: 1.5,
    language: 'es',
    name: 'large-text',
    viewport: SMALL_VIEWPORT,
  },
];
