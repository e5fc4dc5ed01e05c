import { z } from "zod";

const emergencyNumbersSchema = z
  .object({ police: z.string(), gendarmerie: z.string(), fire: z.string(), helpline: z.string() })
  .meta({ id: "EmergencyNumbers" });
export type EmergencyNumbers = z.infer<typeof emergencyNumbersSchema>;

export const DEFAULT_EMERGENCY_NUMBERS: EmergencyNumbers = {
  police: "117",
  gendarmerie: "113",
  fire: "118",
  helpline: "1511",
};

export const configSchema = z
  .object({
    agencyName: z.string(),
    privacyContact: z.string(),
    signInChannels: z.array(z.enum(["phone", "email"]).meta({ id: "SignInChannel" })),
    emergencyNumbers: emergencyNumbersSchema,
  })
  .meta({ id: "Config" });
export type Config = z.infer<typeof configSchema>;

export const healthSchema = z.object({ status: z.literal("ok") });
