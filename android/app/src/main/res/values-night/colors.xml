<resources>
    <color name="accent">#58C1B7</color>
    <color name="window_background">#222222</color>
</resources>
