import { importExchangeRates } from '../features/exchangeRates/service';
import { OperatorError } from '../operatorError';
import { runStorageCommand } from '../storageContext';

await runStorageCommand(async context => {
  const sources = process.argv.slice(2);
  if (sources.length !== 1) {
    throw new OperatorError('Usage: npm run import:rates -- <file or URL>');
  }
  const currencyCount = await importExchangeRates(context, sources[0]);
  console.log(`Imported the rates of ${currencyCount} currencies.`);
});
