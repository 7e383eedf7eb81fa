const MAX_ATTEMPT_COUNT = 20;

/** Repeats `sendCall` while the server answers `unavailable`, as the app's queue does. */
export async function retryOnContention(sendCall, attemptNumber = 1) {
  try {
    return await sendCall();
  } catch (error) {
    if (error.code !== 'unavailable' || attemptNumber === MAX_ATTEMPT_COUNT) {
      throw error;
    }
    return retryOnContention(sendCall, attemptNumber + 1);
  }
}
