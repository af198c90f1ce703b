import { expect, test } from '../support/fixtures';

test.use({ hasBaseMap: false });

const device = { location: { lat: 23.4, lng: 56.7 } };

test('a buyer opens a chat with the header of a listing priced at 120.50 EUR', async ({
  app: seller,
  secondApp: buyer,
}) => {
  await seller.launchSignedIn({ device, displayName: 'Sandro Seller' });
  await seller.openTab('explore');
  await seller.tapButton('Listings');
  await seller.tapButton('Sell an item');
  await seller.getField('Title').fill('Folding kayak');
  await seller.getField('Price').fill('120,50');
  await seller.tapButton('Currency');
  await seller.tapButton('Euro');
  await seller.tapButton('Location');
  await seller.tapButton('My location');
  await seller.tapButton('Publish');
  await expect(seller.getText('€120.50')).toBeVisible();

  await buyer.launchSignedIn({ device, displayName: 'Bella Buyer' });
  await buyer.openTab('explore');
  await buyer.tapButton('Listings');
  await buyer.tapButton('Folding kayak');
  await buyer.tapButton('Chat with seller');
  await buyer.getField('Message').fill('Is it still available?');
  await expect(buyer.getButton('Folding kayak')).toContainText(
    /€120\.50.*≈\sGEL\s362/,
  );
  await buyer.tapButton('Send');

  await seller.goBack();
  await seller.goBack();
  await seller.openTab('messages');
  await expect(seller.getButton('Bella Buyer')).toContainText(
    /Folding kayak.*Is it still available\?/,
  );
});
