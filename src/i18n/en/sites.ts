export const sites = {
  errors: {},
};
