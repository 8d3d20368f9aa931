import * as z from "zod";
import { SIV_PATTERN } from "../plates.js";

export const plateSchema = z.string().regex(SIV_PATTERN, "plate_invalid");
