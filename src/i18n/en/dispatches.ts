export const dispatches = {
  errors: {},
};
