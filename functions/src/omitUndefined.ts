/** Copies the JSON value `value` without its undefined fields, at any depth. */
export function omitUndefined<Value extends object>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}
