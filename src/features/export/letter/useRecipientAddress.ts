import { useStore } from 'zustand';

import type { LetterType } from '../../../documents/letters/letterInput';
import { isSentToAreaOffice } from '../../../documents/letters/recipient';
import { useAppState } from '../../../hooks/useAppState';
import type { ExportSubject } from '../ExportRoute';

export function useRecipientAddress(type: LetterType, { citation, group }: ExportSubject): string {
  const { issuingAuthority } = citation;
  const forumAddress = useStore(
    useAppState().exports.forumAddressStore,
    (addresses) => addresses[issuingAuthority],
  );
  return isSentToAreaOffice(type, issuingAuthority) ? group.site.areaOfficeAddress : (forumAddress ?? '');
}
