export const sharing = {
  errors: {},
};
