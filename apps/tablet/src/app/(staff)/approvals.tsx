export { ApprovalsScreen as default } from "~/features/settings/approvals-screen";
