import { statementEndpoints } from '@/contract/statements';
import { defineRoute } from '@/server/http/route';
import { createDownloadLink, verifyDownloadToken } from '../downloads/downloadLinks';
import { sendUserFile } from '../downloads/sendUserFile';
import { getStatement } from './statement';
import { buildStatementCsv } from './statementCsv';

const { downloadStatement } = statementEndpoints;

export const statementRoutes = [
  // Precedes getStatement, whose `:month` would also match `2027-06.csv`.
  defineRoute(
    statementEndpoints.getStatementCsv,
    async (context, { user, params, httpResponse }) => {
      await sendUserFile(context, user, httpResponse, () =>
        buildStatementCsv(context, user, params.month),
      );
    },
  ),
  defineRoute(statementEndpoints.getStatement, (context, { user, params, query }) =>
    getStatement(context, user.id, params.month, query),
  ),
  defineRoute(statementEndpoints.createStatementLink, (context, { user, params }) =>
    createDownloadLink(context, downloadStatement, { userId: user.id, resourceId: params.month }),
  ),
  defineRoute(downloadStatement, async (context, { query, httpResponse }) => {
    const { user, resourceId } = await verifyDownloadToken(context, downloadStatement, query.token);
    await sendUserFile(context, user, httpResponse, () =>
      buildStatementCsv(context, user, resourceId),
    );
  }),
];
