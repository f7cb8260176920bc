import { readPass } from '@/lib/features/wallet/readPass';
import { openWalletArchive } from '@/lib/features/wallet/walletArchive';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { createPkpass } from '@/test/support/walletFiles';

/** Reads a Wallet file of `pass` and `files` on a device whose languages are `languageTags`. */
export async function readPassContent(pass, files = {}, languageTags = ['en-GB']) {
  const services = await createFakeServices();
  services.locale.listLanguageTags.mockReturnValue(languageTags);
  const { uri } = services.createIncomingFile('ticket.pkpass', createPkpass(pass, files));
  const reader = await services.fileStore.openIncoming(uri);
  const archive = await openWalletArchive({ reader, checksum: services.checksum });
  return readPass(services, await archive.openPass(0)).finally(reader.close);
}
