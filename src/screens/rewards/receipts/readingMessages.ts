import {
  NON_PURCHASE_LABELS,
  type NonPurchaseReason,
  type PhotoProblem,
} from '@cartpenny/domain';

export function describeNonPurchase(reason: NonPurchaseReason): string {
  return reason === 'return'
    ? 'A return earns no cash back, and is subtracted from your spending.'
    : `This looks like ${NON_PURCHASE_LABELS[reason]}. Only a completed purchase earns cash back.`;
}

interface PhotoAdvice {
  message: string;
  actionLabel: string;
  /** The photo to retake, or null to add one. */
  photoIndex: number | null;
}

export function getPhotoAdvice(
  problem: PhotoProblem,
  photoCount: number,
): PhotoAdvice {
  const getPhotoName = (index: number): string =>
    photoCount > 1 ? `photo ${index + 1}` : 'the photo';
  if (problem.kind === 'illegible') {
    const name = getPhotoName(problem.imageIndex);
    return {
      message: `Part of ${name} is hard to read.`,
      actionLabel: `Retake ${name}`,
      photoIndex: problem.imageIndex,
    };
  }
  const {afterImageIndex, beforeImageIndex} = problem;
  const position = [
    afterImageIndex !== null && ` below ${getPhotoName(afterImageIndex)}`,
    beforeImageIndex !== null && ` above ${getPhotoName(beforeImageIndex)}`,
  ];
  return {
    message: `A part seems to be missing${position.filter(Boolean).join(' and')}.`,
    actionLabel: 'Add the missing part',
    photoIndex: null,
  };
}
