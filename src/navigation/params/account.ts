export type AccountParams = {
  SignIn: undefined;
  SignUp: { invitationCode?: string } | undefined;
  ResetPassword: undefined;
  JoinCompany: { code?: string } | undefined;
  About: undefined;
};
