/** The line that closes every answer. */
export const NOT_VET_ADVICE = 'This is general information, not veterinary advice.';
