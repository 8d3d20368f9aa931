import { NewGatheringForm } from "@core/gatherings/components/NewGatheringForm";

export default function CreateGatheringScreen() {
  return <NewGatheringForm />;
}
