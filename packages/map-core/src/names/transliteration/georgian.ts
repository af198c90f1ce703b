import { createWordConverter } from './rules';

/** The national system of 2002 without its apostrophes, as on Georgian road signs. */
export const convertGeorgianToLatin = createWordConverter(
  'ა:a ბ:b გ:g დ:d ე:e ვ:v ზ:z თ:t ი:i კ:k ლ:l მ:m ნ:n ო:o პ:p ჟ:zh რ:r ს:s ტ:t უ:u ფ:p ქ:k ღ:gh ყ:q შ:sh ჩ:ch ც:ts ძ:dz წ:ts ჭ:ch ხ:kh ჯ:j ჰ:h',
);

export const convertGeorgianToCyrillic = createWordConverter(
  'ა:а ბ:б გ:г დ:д ე:е ვ:в ზ:з თ:т ი:и კ:к ლ:л მ:м ნ:н ო:о პ:п ჟ:ж რ:р ს:с ტ:т უ:у ფ:п ქ:к ღ:г ყ:к შ:ш ჩ:ч ც:ц ძ:дз წ:ц ჭ:ч ხ:х ჯ:дж ჰ:х',
  [[/(^|[აეიოუ])ე/g, '$1э']],
);
