import { BRITAIN, newLogin } from "@dev/open-venue";
import { ANYONE, MANAGERS, SIGNED_IN, STAFF } from "../callers";
import { the } from "../samples";

const password = "a different password";

export const ACCOUNTS = {
  "GET /api/auth/get-session": [ANYONE],
  "POST /api/auth/sign-up/email": [ANYONE, newLogin],
  "POST /api/auth/sign-in/email": [ANYONE, (_, secrets) => secrets.login],
  "POST /api/auth/sign-out": [ANYONE],
  joinWithNewAccountAction: [ANYONE, (_, secrets) => ({ ...secrets.invitation, ...newLogin() })],
  resetPasswordAction: [ANYONE, (_, secrets) => ({ ...secrets.reset, password })],

  "POST /api/auth/change-password": [
    SIGNED_IN,
    (_, { login }) => ({ currentPassword: login.password, newPassword: password }),
  ],
  acceptInvitationAction: [SIGNED_IN, (_, secrets) => secrets.invitation],
  createVenueAction: [SIGNED_IN, () => ({ name: "Annexe", ...BRITAIN })],

  "CONNECT /staff": [STAFF],
  switchVenueAction: [STAFF, the("venue"), { exceptions: { removed_staff: 404 } }],
  leaveVenueAction: [STAFF, the("venue"), { exceptions: { removed_staff: 404 } }],

  inviteStaffAction: [MANAGERS, () => ({ name: "Jo", role: "scorer" }), { repeats: "invitation" }],
  withdrawInvitationAction: [MANAGERS, the("invitation")],
  changeRoleAction: [MANAGERS, the("colleague", { role: "front_desk" })],
  removeStaffAction: [MANAGERS, the("colleague")],
  issueResetLinkAction: [MANAGERS, the("colleague")],
};
