"use server";

import { byIdSchema } from "@houselights/core/common/schemas";
import { newInvitationSchema, roleChangeSchema } from "@houselights/core/staff/schemas";
import { inviteStaff, withdrawInvitation } from "@/lib/staff/invitations";
import { changeRole, removeStaff } from "@/lib/staff/members";
import { issueResetLink } from "@/lib/staff/reset-links";
import { action, quietAction } from "./support/define";

export const inviteStaffAction = action("staff.manage", newInvitationSchema, inviteStaff);
export const withdrawInvitationAction = action("staff.manage", byIdSchema, withdrawInvitation);
export const changeRoleAction = action("staff.manage", roleChangeSchema, changeRole);
export const removeStaffAction = action("staff.manage", byIdSchema, removeStaff);
export const issueResetLinkAction = quietAction("staff.manage", byIdSchema, issueResetLink);
