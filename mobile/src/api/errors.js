import { i18n } from '@dangbeon/locales';
import { reportError } from '../device/errorReporting';
import { RequestError } from './http';

/** For background work that is repeated later anyway, where a failed request is no defect. */
export function reportUnexpectedError(error) {
  if (!(error instanceof RequestError)) reportError(error);
}

/** Returns the message to show for a failed action, and reports the error if it is a defect. */
export function describeError(error) {
  reportUnexpectedError(error);
  return error instanceof RequestError ? error.message : i18n.t('common.errors.unexpected');
}
