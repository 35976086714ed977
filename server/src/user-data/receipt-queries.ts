import type { EditReceipt } from '@stuti/types';
import type { UserTransaction } from './revisions';

export async function loadReceipts(
  { client, userId }: UserTransaction,
  editIds: string[],
): Promise<EditReceipt[]> {
  const { rows } = await client.query<EditReceipt>(
    `SELECT edit_id AS "editId", updated_at_ms AS "updatedAt", refusal_code AS "refusalCode"
     FROM edit_receipts WHERE user_id = $1 AND edit_id = ANY($2)`,
    [userId, editIds],
  );
  return rows;
}

export async function saveReceipts(
  { client, userId }: UserTransaction,
  receipts: EditReceipt[],
): Promise<void> {
  await client.query(
    `INSERT INTO edit_receipts (user_id, edit_id, updated_at_ms, refusal_code)
     SELECT $1, receipt.*
     FROM json_to_recordset($2) AS receipt ("editId" uuid, "updatedAt" bigint, "refusalCode" text)`,
    [userId, JSON.stringify(receipts)],
  );
}
