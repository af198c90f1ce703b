import { runInTransaction } from '../database/transaction';
import { indexArea, WORLD_BBOX } from '../features/search/indexService';
import { runStorageCommand } from '../storageContext';

await runStorageCommand(context =>
  runInTransaction(context, ({ database }) => indexArea(database, WORLD_BBOX)),
);
