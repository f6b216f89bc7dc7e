/** The line that closes every answer. */
export const NOT_VET_ADVICE = 'This is general information, not veterinary advice.';

/** The line that opens the answer to anything that may be an emergency. */
export const CALL_A_VET =
  'Call a vet now. This could be an emergency. If your own vet is closed, call the nearest out-of-hours clinic.';
