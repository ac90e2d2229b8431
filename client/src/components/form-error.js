import { Banner } from '~/components/banner';

/** Shows `message` when a form or an action failed as a whole. */
export function FormError({ message }) {
  return message ? <Banner tone="danger" message={message} /> : null;
}
