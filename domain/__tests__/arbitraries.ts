import fc from 'fast-check';

const codeUnit = fc.integer({ max: 0xff_ff, min: 0 }).map((code) => String.fromCharCode(code));

// Characters whose case mapping, normalization or class has special rules.
const specialCharacter = fc.constantFrom(
  ..."aAbB1 -.'’ñÑéßẞıİiIσςΣøØæŒłĐﬁǆŉǰΐᾳ½²№™´¨李한ｱＡ１𠀀😀ﷺ\u0301\u0345\u00A0\u00AD\u200B\u200E\u2011\t\n",
);

/** Any JavaScript string, including control characters and unpaired surrogates. */
export function createTextArbitrary(maxLength = 40) {
  return fc.oneof(
    ...['grapheme-ascii', 'grapheme', 'binary', codeUnit, specialCharacter].map((unit) =>
      fc.string({ maxLength, size: 'max', unit }).map((text) => text.slice(0, maxLength)),
    ),
  );
}

export function createStringArbitrary(alphabet, minLength, maxLength) {
  return fc.string({ maxLength, minLength, size: 'max', unit: fc.constantFrom(...alphabet) });
}
