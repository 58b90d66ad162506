import { Notice } from './notice';

/** Shown wherever a write has failed twice. */
export function SaveErrorNotice() {
  return <Notice variant="error" message="Couldn't save — try again" />;
}
