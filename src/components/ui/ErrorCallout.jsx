import { getErrorMessage } from '../../api/errorMessages';
import Callout from './Callout';

/** Shows an API error in the user's words. Renders nothing without an `error`. */
export default function ErrorCallout({ error, ...props }) {
  return error ? (
    <Callout tone="error" message={getErrorMessage(error)} {...props} />
  ) : null;
}
