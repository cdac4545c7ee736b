import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { api } from '@/lib/api';
import { Loaded } from './States';

function Picture({ file, alt, className }: { file: File; alt: string; className?: string }) {
  const show = useCallback(
    (link: HTMLAnchorElement) => {
      const address = URL.createObjectURL(file);
      link.href = address;
      link.querySelector('img')?.setAttribute('src', address);
      return () => URL.revokeObjectURL(address);
    },
    [file],
  );
  return (
    <a ref={show} target="_blank" rel="noreferrer" title="Open at full size" className="block">
      <img alt={alt} className={className} />
    </a>
  );
}

interface Props {
  src: string;
  /** Changes when the image at `src` is replaced. */
  version?: string;
  alt: string;
  className?: string;
}

/** An image that the server gives only to a signed-in caller. A click opens it at full size. */
export function PrivateImage({ src, version, ...picture }: Props) {
  const query = useQuery({
    queryKey: ['image', src, version],
    queryFn: () => api.file(src),
    staleTime: Infinity,
    gcTime: 60_000,
  });
  return <Loaded query={query}>{(file) => <Picture file={file} {...picture} />}</Loaded>;
}
