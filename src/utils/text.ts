/** Lower-cases `text` and removes its diacritics, for filtering a list on the device. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** The initials of the first and last word, without titles such as "Dr.". */
export function getInitials(name: string): string {
  const words = name.split(/\s+/).filter(word => word && !word.endsWith('.'));
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map(word => Array.from(word ?? '')[0])
    .join('')
    .toUpperCase();
}

/** Shows an E.164 Kosovo number in national format, such as "044 123 456". */
export function formatPhone(e164: string): string {
  return e164
    .replace(/^\+383/, '0')
    .replace(/^(0800)(\d+)$/, '$1 $2')
    .replace(/^(\d{3,4})(\d{3})(\d{3})$/, '$1 $2 $3')
    .replace(/^(\d{3})(\d{3})(\d{2})(\d{3})$/, '$1 $2 $3 $4');
}
