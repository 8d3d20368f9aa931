import * as z from "zod";
import { idSchema } from "./common.js";

export const otherUserSchema = z.strictObject({ otherUserId: idSchema });
