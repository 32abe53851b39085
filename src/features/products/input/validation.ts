/** The server enforces the same limits. */
import { t } from 'i18next';

export const MAX_NAME_LENGTH = 200;
const MAX_LIST_LENGTH = 20_000;

/** Returns the error message, or undefined if `name` is valid. */
export function validateName(name: string): string | undefined {
  return name.trim() === '' ? t('products.form.nameRequired') : undefined;
}

/** Returns the error message, or undefined if `text` is valid. */
export function validateIngredientList(text: string): string | undefined {
  if (text.trim() === '') return t('products.form.listRequired');
  return text.length > MAX_LIST_LENGTH ? t('products.form.listTooLong') : undefined;
}
