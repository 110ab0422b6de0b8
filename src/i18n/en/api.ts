/** Text for the error codes that any operation can return. */
export const api = {
  errors: {
    offline: 'Needs connection',
    timeout: 'This is taking too long. Try again.',
    unknown: 'Something went wrong. Try again in a moment.',
    required: 'Fill this in.',
  },
};
