export const canShareText = typeof navigator.share === 'function';

export async function shareText(text) {
  try {
    await navigator.share({ text });
  } catch (error) {
    // The browser reports a dismissed share sheet as an AbortError.
    if (error.name !== 'AbortError') throw error;
  }
}
