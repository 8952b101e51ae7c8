/** Returns the user's `title` and `message` for an error code; an unknown code gets general ones. */
export function translateError(t, code) {
  const translateField = (field) =>
    t(`errors.${code}.${field}`, { defaultValue: t(`errors.unexpected.${field}`) });
  return { title: translateField('title'), message: translateField('message') };
}
