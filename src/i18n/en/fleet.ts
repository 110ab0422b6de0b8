export const fleet = {
  errors: {},
};
