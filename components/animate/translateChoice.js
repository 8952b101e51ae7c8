/** Returns the label of one value of an animation option. */
export function translateChoice(t, name, value) {
  return name === 'durationS'
    ? t('animate.seconds', { seconds: value })
    : t(`animate.${name}.${value}`);
}
