import { describeMediaStoreContract } from "../support/mediaStoreContract";
import { context } from "../support/server";

describeMediaStoreContract(context.mediaStore);
