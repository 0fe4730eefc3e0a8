<resources>
    <color name="page">#F9FAFB</color>
    <color name="info">#1565C0</color>
    <bool name="is_light_theme">true</bool>
</resources>
