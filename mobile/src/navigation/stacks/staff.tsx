import type { Schemas } from "../../api/types";
import { StaffFormScreen } from "../../screens/staff/StaffFormScreen";
import { StaffListScreen } from "../../screens/staff/StaffListScreen";
import { Stack } from "../Stack";

export type StaffParamList = {
  StaffList: undefined;
  /** Without `member`, the form adds one. */
  StaffForm: { member: Schemas["StaffMember"] } | undefined;
};

export const staffScreens = (
  <>
    <Stack.Screen name="StaffList" component={StaffListScreen} />
    <Stack.Screen name="StaffForm" component={StaffFormScreen} />
  </>
);
