import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { geocodeAddress } from "../../api/geocoding";
import type { Schemas } from "../../api/types";
import { useDebouncedValue } from "../useDebouncedValue";

const MIN_ADDRESS_LENGTH = 3;

interface GeocodeState {
  /** The previous result stays while the next one loads. */
  result: Schemas["GeocodeResult"] | undefined;
  isLoading: boolean;
  isError: boolean;
  retry: () => void;
}

export function useGeocodeResult(address: string): GeocodeState {
  const debouncedAddress = useDebouncedValue(address.trim());
  const isEnabled = debouncedAddress.length >= MIN_ADDRESS_LENGTH;
  const query = useQuery({
    queryKey: ["geocode", debouncedAddress],
    queryFn: ({ signal }) => geocodeAddress(debouncedAddress, signal),
    enabled: isEnabled,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  return {
    result: isEnabled ? query.data : undefined,
    isLoading: query.isFetching,
    isError: query.isError,
    retry: () => void query.refetch(),
  };
}
