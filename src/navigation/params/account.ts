export type AccountParams = {
  SignIn: undefined;
  SignUp: { invitationCode?: string; identifier?: string } | undefined;
  ResetPassword: undefined;
  JoinCompany: { code?: string } | undefined;
  EditName: undefined;
  EditContact: undefined;
  ChangePassword: undefined;
  Company: undefined;
  DeleteAccount: undefined;
  About: undefined;
};
