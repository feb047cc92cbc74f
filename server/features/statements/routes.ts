import { statementEndpoints } from '@/contract/statements';
import { defineRoute } from '@/server/http/route';
import { createDownloadLink, verifyDownloadToken } from '../downloads/downloadLinks';
import { sendFile } from '../downloads/sendFile';
import { getStatement } from './statement';
import { buildStatementCsv } from './statementCsv';

const { downloadStatement } = statementEndpoints;

export const statementRoutes = [
  // Precedes getStatement, whose `:month` would also match `2027-06.csv`.
  defineRoute(
    statementEndpoints.getStatementCsv,
    async (context, { user, params, httpResponse }) => {
      sendFile(httpResponse, await buildStatementCsv(context, user, params.month), 'attachment');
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
    sendFile(httpResponse, await buildStatementCsv(context, user, resourceId), 'attachment');
  }),
];
