import { createObservableState } from '../utils/observableState';

/** The id of the channel that the user is looking at, or null. Its messages raise no alert. */
export const visibleChannelId = createObservableState(null);
