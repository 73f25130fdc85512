<resources>
    <color name="accent">#007C77</color>
    <color name="launcher_background">#06302E</color>
    <color name="window_background">#FFFFFF</color>
</resources>
