import { GrpcStatus } from "firebase-admin/firestore";

/** Creates a document without a transaction. Of simultaneous calls for one `reference`, only one resolves to true. */
export async function createIfAbsent(reference, fields) {
  try {
    await reference.create(fields);
    return true;
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) {
      return false;
    }
    throw error;
  }
}
